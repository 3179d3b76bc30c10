<?xml version="1.0" encoding="utf-8"?>
<!-- DARK_COLORS in src/theme/colors.js. -->
<resources>
    <color name="accent_text">#FFA53D</color>
    <color name="background">#1D2530</color>
    <color name="surface_raised">#323D4D</color>
</resources>
