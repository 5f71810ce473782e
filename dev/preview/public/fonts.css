@font-face {
  font-family: ReadexPro-Regular;
  src: url('/assets/src/assets/fonts/ReadexPro-Regular.ttf');
}

@font-face {
  font-family: ReadexPro-Medium;
  src: url('/assets/src/assets/fonts/ReadexPro-Medium.ttf');
}

@font-face {
  font-family: ReadexPro-SemiBold;
  src: url('/assets/src/assets/fonts/ReadexPro-SemiBold.ttf');
}

@font-face {
  font-family: ReadexPro-Bold;
  src: url('/assets/src/assets/fonts/ReadexPro-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
