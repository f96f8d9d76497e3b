<resources>
    <color name="accent">#7A5C00</color>
    <color name="launch_background">#000000</color>
</resources>
