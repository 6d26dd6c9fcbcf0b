@font-face {
  font-family: Fredoka-SemiBold;
  src: url(../../assets/fonts/Fredoka-SemiBold.ttf);
}
@font-face {
  font-family: Fredoka-Medium;
  src: url(../../assets/fonts/Fredoka-Medium.ttf);
}
@font-face {
  font-family: SourceSans3-Regular;
  src: url(../../assets/fonts/SourceSans3-Regular.ttf);
}
@font-face {
  font-family: SourceSans3-SemiBold;
  src: url(../../assets/fonts/SourceSans3-SemiBold.ttf);
}
@font-face {
  font-family: SourceCodePro-Regular;
  src: url(../../assets/fonts/SourceCodePro-Regular.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #0d0c22;
  color: #f5f5ff;
}
* {
  scrollbar-width: none;
}
#root {
  display: flex;
  overflow: hidden;
}
#panel {
  display: none;
}

/* The body is the phone: its transform keeps sheets, which are fixed, inside it. */
@media (min-width: 1100px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: var(--phone-width);
    height: min(var(--phone-height), 100vh - 32px);
    transform: translateX(-130px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #33324f;
  }
  #root {
    border-radius: inherit;
  }
  #panel {
    display: grid;
    gap: 14px;
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 230px;
    font: 15px SourceSans3-Regular;
    color-scheme: dark;
  }
  #panel h2 {
    margin: 0;
    font: 20px Fredoka-SemiBold;
  }
  #panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  #panel button,
  #panel select,
  #panel input {
    font: inherit;
    padding: 4px 8px;
  }
  #panel output {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
    color: #c3c5e0;
  }
}
