<?xml version="1.0" encoding="utf-8"?>
<!-- The inset keeps the mark inside the 66 dp safe zone of the 108 dp adaptive icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/tailboard_mark"
    android:inset="19%" />
