<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/hero" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- The check is a cutout, so the foreground's alpha channel is the whole mark. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
