@font-face {
    font-family: Poppins-Regular;
    src: url(/assets/fonts/Poppins-Regular.ttf);
}
@font-face {
    font-family: Poppins-Medium;
    src: url(/assets/fonts/Poppins-Medium.ttf);
}
@font-face {
    font-family: Poppins-SemiBold;
    src: url(/assets/fonts/Poppins-SemiBold.ttf);
}
@font-face {
    font-family: Poppins-Bold;
    src: url(/assets/fonts/Poppins-Bold.ttf);
}

body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    height: 100vh;
    margin: 0;
    overflow: hidden;
    background: #d3dce9;
}

#phone {
    position: relative;
    display: flex;
    width: 100%;
    height: 100%;
    overflow: clip;
}
#phone :is(input, textarea) {
    outline: none;
}
#phone * {
    scrollbar-width: none;
}

/* Inactive screens get display: none, under which FlashList measures zero-height rows. */
[style*="display: none"]:is([aria-hidden="true"], [style*="z-index: -1"]) {
    display: flex !important;
    visibility: hidden;
}

#panel {
    display: none;
    width: 230px;
    max-height: 100vh;
    overflow-y: auto;
    font: 13px Poppins-Regular;
    color: #0f1f36;
}
#panel fieldset {
    display: grid;
    gap: 8px;
    margin: 0 0 12px;
    padding: 12px;
    border: 1px solid #8796ab;
    border-radius: 14px;
}
#panel legend {
    font-family: Poppins-SemiBold;
}
#panel button {
    padding: 8px;
    border: 0;
    border-radius: 999px;
    background: #fff;
    font: inherit;
    cursor: pointer;
}

@media (min-width: 720px) {
    #phone {
        width: 390px;
        height: min(844px, 94vh);
        border: 10px solid #0f1f36;
        border-radius: 32px;
    }
    #panel {
        display: block;
    }
}
