<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:fillColor="@color/brand"
        android:pathData="M9 0h18a9 9 0 0 1 9 9v18a9 9 0 0 1 -9 9H9a9 9 0 0 1 -9 -9V9a9 9 0 0 1 9 -9z" />
    <group android:translateX="5" android:translateY="6">
        <path
            android:fillColor="@color/onBrand"
            android:fillType="evenOdd"
            android:pathData="@string/brand_mark_path" />
    </group>
</vector>
