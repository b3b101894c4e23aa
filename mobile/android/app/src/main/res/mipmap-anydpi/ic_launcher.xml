<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="18" android:translateY="20">
        <path
            android:fillColor="@color/brand"
            android:pathData="M-14,30a46,46 0,1 0,92 0a46,46 0,1 0,-92 0z" />
        <path
            android:fillColor="#000000"
            android:pathData="M20,2h24a14,14 0,0 1,14 14v24a14,14 0,0 1,-14 14h-2.5l-7.4,7.6a3,3 0,0 1,-4.2 0L22.5,54H20A14,14 0,0 1,6 40V16A14,14 0,0 1,20 2zM14.5,16.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM27,16.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM39.5,16.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM27,29a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM27,41.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
    </group>
</vector>
