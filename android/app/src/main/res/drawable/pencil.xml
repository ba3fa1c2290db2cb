<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="16dp"
    android:height="16dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/palette_on_primary"
        android:pathData="M3.2,16.3L2,21.2a0.7,0.7 0,0 0,0.8 0.8l4.9,-1.2 10.4,-10.4 -4.5,-4.5zM15,4.5l4.5,4.5 1.8,-1.8a2,2 0,0 0,0 -2.8l-1.7,-1.7a2,2 0,0 0,-2.8 0z" />
</vector>
