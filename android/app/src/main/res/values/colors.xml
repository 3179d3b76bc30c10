<?xml version="1.0" encoding="utf-8"?>
<!-- LIGHT_COLORS in src/theme/colors.js. -->
<resources>
    <color name="accent">#FF8800</color>
    <color name="on_accent">#241300</color>
    <color name="on_accent_secondary">#B3241300</color>
    <color name="accent_text">#A84F00</color>
    <color name="background">#FFFFFF</color>
    <color name="surface_raised">#FFFFFF</color>
</resources>
