<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1440"
    android:viewportHeight="1440">
    <group android:translateX="208" android:translateY="214">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M484 536L238 400.7L238 456.7L484 592Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="28" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M484 663L238 527.7L238 583.7L484 719Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="28" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M484 790L238 654.7L238 710.7L484 846Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="28" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M540 536L786 400.7L786 456.7L598 560.1L598 631.1L720 564L720 620L598 687.1L598 814.1L540 846Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="28" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M524 432L250 351L468 166L742 247Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="28" />
    </group>
</vector>
