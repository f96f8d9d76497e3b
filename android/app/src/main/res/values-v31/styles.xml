<resources>

    <!-- Android 12 and later draw the launch screen from the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>

</resources>
