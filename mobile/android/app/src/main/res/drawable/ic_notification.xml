<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="2" android:translateY="2">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20,2h24a14,14 0,0 1,14 14v24a14,14 0,0 1,-14 14h-2.5l-7.4,7.6a3,3 0,0 1,-4.2 0L22.5,54H20A14,14 0,0 1,6 40V16A14,14 0,0 1,20 2zM14.5,16.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM27,16.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM39.5,16.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM27,29a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM27,41.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
    </group>
</vector>
