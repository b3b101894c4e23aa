<resources>
    <color name="brand">#FFCC00</color>
    <color name="accent">#111111</color>
    <color name="screen_background">#FFFFFF</color>
</resources>
