<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#6DB9FF</color>
    <color name="window_background">#0C121B</color>
</resources>
