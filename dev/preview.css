@font-face {
  font-family: Outfit-Regular;
  src: url('../assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  background: #3a3d42;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  margin: 0 auto;
  max-width: 430px;
  overflow: hidden;
}

/* A phone draws neither focus rings on text inputs nor permanent scroll bars. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* A sheet is rendered outside #root. */
[aria-modal='true'] {
  margin: 0 auto;
  max-width: 430px;
}
