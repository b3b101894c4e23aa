<resources>
    <color name="accent">@color/brand</color>
    <color name="screen_background">#000000</color>
</resources>
