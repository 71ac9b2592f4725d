<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2" android:scaleY="2" android:translateX="28" android:translateY="30">
        <path
            android:fillColor="@color/onBrand"
            android:fillType="evenOdd"
            android:pathData="@string/brand_mark_path" />
    </group>
</vector>
