import { toPng } from "html-to-image";

export const viewCapture = {
    async capturePng(viewRef) {
        const dataUrl = await toPng(viewRef.current, { pixelRatio: 3 });
        return dataUrl.split(",")[1];
    },
};
