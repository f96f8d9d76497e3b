<resources>
    <color name="accent">#7A5C00</color>
    <color name="icon_background">#000000</color>
    <color name="launch_background">#F5F7FA</color>
</resources>
