<?xml version="1.0" encoding="utf-8"?>
<!--
    movable renders into a TextureView, which follows screen transitions and rounded clipping.
    View binding is off because javac cannot read MapKit's bytecode. The view has no id, because
    React Native treats the id of a touched view as a React tag.
-->
<com.yandex.mapkit.mapview.MapView xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    xmlns:yandex="http://schemas.android.com/apk/res-auto"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    tools:viewBindingIgnore="true"
    yandex:movable="true" />
