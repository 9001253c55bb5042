@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: dark light;
}
html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}

/* A phone draws neither scroll bar tracks nor a focus ring around text. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

#controls details {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  transform: translateX(-50%);
  padding: 0 10px;
  border-radius: 0 0 8px 8px;
  background: #333;
  color: #fff;
  font: 12px/18px system-ui;
}
#controls summary {
  cursor: pointer;
}
#controls form {
  display: grid;
  gap: 8px;
  padding: 8px 0;
  min-width: 240px;
}
