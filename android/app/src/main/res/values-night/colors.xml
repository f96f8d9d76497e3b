<resources>
    <color name="accent">#FFCC00</color>
    <color name="launch_background">#000000</color>
</resources>
