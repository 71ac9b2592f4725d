<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Visible from launch until React draws the first screen. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/header</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The text cursor, selection handles and date picker. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
