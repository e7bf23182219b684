<?xml version="1.0" encoding="utf-8"?>
<!-- The 64-unit glyph of src/assets/logo.svg, centred in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:pathData="M13,22v-3a6,6 0 0 1 6,-6h3M42,13h3a6,6 0 0 1 6,6v3M51,42v3a6,6 0 0 1 -6,6h-3M22,51h-3a6,6 0 0 1 -6,-6v-3M31,20v12h8M23,39.5q9,7.5 18,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
