<!-- Android 12 scales this to 288 dp, so the tile is 108 dp, as in launch_screen.xml. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/brand_tile"
    android:inset="31.25%" />
