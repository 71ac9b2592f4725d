<resources>
    <string name="app_name" translatable="false">Dastak</string>
    <!-- BRAND_MARK_PATH of domain/src/brandMark.ts. Its centre is at (13, 12). -->
    <string name="brand_mark_path" translatable="false">M3 21V9a6 6 0 0 1 12 0v12zm8.5-8.5a1.25 1.25 0 1 0 0 2.5 1.25 1.25 0 0 0 0-2.5zM16.6 9.9a4.4 4.4 0 0 1 0 6.2l1.2 1.2a6.1 6.1 0 0 0 0-8.6zM19 7.5a7.8 7.8 0 0 1 0 11l1.2 1.2a9.5 9.5 0 0 0 0-13.4z</string>
</resources>
