<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="Base.Theme.NotebookPages" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/background</item>
        <!-- Also colors the caret, the selection and its handles. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:colorBackgroundFloating">@color/surface_raised</item>

        <!-- Visible until the opaque React root covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>

        <!-- The default adds an underline and padding to every TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>

        <item name="android:popupMenuStyle">@style/Widget.NotebookPages.PopupMenu</item>
        <item name="android:datePickerDialogTheme">@style/Theme.NotebookPages.Dialog</item>
        <item name="android:timePickerDialogTheme">@style/Theme.NotebookPages.Dialog</item>
    </style>

    <style name="Theme.NotebookPages" parent="Base.Theme.NotebookPages" />

    <style name="Theme.NotebookPages.Dialog" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/accent</item>
        <item name="colorBackgroundFloating">@color/surface_raised</item>
        <item name="android:colorBackground">@color/surface_raised</item>
        <item name="android:colorBackgroundFloating">@color/surface_raised</item>
        <!-- The pickers draw these two on top of colorAccent. -->
        <item name="android:textColorPrimaryInverse">@color/on_accent</item>
        <item name="android:textColorSecondaryInverse">@color/on_accent_secondary</item>
        <item name="android:buttonBarButtonStyle">@style/Widget.NotebookPages.DialogButton</item>
    </style>

    <style name="Widget.NotebookPages.DialogButton" parent="Widget.AppCompat.Button.ButtonBar.AlertDialog">
        <item name="android:textColor">@color/accent_text</item>
    </style>

    <style name="Widget.NotebookPages.PopupMenu" parent="Widget.AppCompat.PopupMenu">
        <item name="android:popupBackground">@drawable/popup_menu_background</item>
    </style>
</resources>
