<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:rotation="-20"
        android:scaleX="0.86"
        android:scaleY="0.86">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M35 37H73A5 5 0 0 1 78 42V49A5 5 0 0 0 78 59V66A5 5 0 0 1 73 71H35A5 5 0 0 1 30 66V59A5 5 0 0 0 30 49V42A5 5 0 0 1 35 37ZM52 42V46.4H56V42ZM52 51.8V56.2H56V51.8ZM52 61.6V66H56V61.6Z" />
    </group>
</vector>
