<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header" />
    <item android:drawable="@drawable/brand_tile" android:gravity="center" />
</layer-list>
