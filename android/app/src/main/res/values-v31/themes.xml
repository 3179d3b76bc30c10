<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="Theme.NotebookPages" parent="Base.Theme.NotebookPages">
        <item name="android:windowSplashScreenBackground">@color/background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_cover</item>
    </style>
</resources>
