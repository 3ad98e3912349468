<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colors the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Inputs draw their own borders, so the platform underline is removed. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/window_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
