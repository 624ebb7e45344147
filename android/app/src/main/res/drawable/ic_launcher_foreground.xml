<?xml version="1.0" encoding="utf-8"?>
<!-- The path of src/assets/brand/mark.svg, scaled into the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.64"
        android:scaleY="0.64"
        android:translateX="22"
        android:translateY="22">
        <path
            android:fillColor="#FBCB1E"
            android:fillType="evenOdd"
            android:pathData="M24,18H50.7A6,6 0 0 1 54.9,19.8L85.8,50.7A6,6 0 0 1 85.8,59.1L59.1,85.8A6,6 0 0 1 50.7,85.8L19.8,54.9A6,6 0 0 1 18,50.7V24A6,6 0 0 1 24,18Z M32,27A5,5 0 0 0 32,37A5,5 0 0 0 32,27Z M43.8,51.2L50,57.4L63.2,44.2A3.6,3.6 0 0 1 68.3,49.3L52.5,65.1A3.6,3.6 0 0 1 47.5,65.1L38.7,56.3A3.6,3.6 0 0 1 43.8,51.2Z" />
    </group>
</vector>
