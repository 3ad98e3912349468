<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:name="beacon"
            android:fillColor="#FFFFFF"
            android:pathData="M25 1h14a3 3 0 0 1 3 3v2a3 3 0 0 1 -3 3H25a3 3 0 0 1 -3 -3V4a3 3 0 0 1 3 -3z" />
        <path
            android:name="body"
            android:fillColor="#FFFFFF"
            android:pathData="M14 5h5v1a6 6 0 0 0 6 6h14a6 6 0 0 0 6 -6V5h5a5 5 0 0 1 5 5v23L32 18 9 33V10a5 5 0 0 1 5 -5z" />
        <path
            android:name="chevron"
            android:fillColor="#FFFFFF"
            android:pathData="M32 26l23 15v5h-6L32 35 15 46H9v-5z" />
        <path
            android:name="step"
            android:fillColor="#FFFFFF"
            android:pathData="M6 49h52a2 2 0 0 1 2 2v3a2 2 0 0 1 -2 2h-4v4a3 3 0 0 1 -3 3h-6a3 3 0 0 1 -3 -3v-4H22v4a3 3 0 0 1 -3 3h-6a3 3 0 0 1 -3 -3v-4H6a2 2 0 0 1 -2 -2v-3a2 2 0 0 1 2 -2z" />
    </group>
</vector>
