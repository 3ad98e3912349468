<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0066B2</color>
    <color name="icon_background">#0066B2</color>
    <color name="window_background">#F4F5F7</color>
</resources>
