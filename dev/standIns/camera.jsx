import { useEffect } from "react";
import { create } from "zustand";
import { useControls } from "../controls";

const FRAME_INTERVAL_MS = 200;

const useScene = create(() => ({ barcode: "" }));

/** Holds `barcode` in front of the camera until the next call. "" takes it away. */
export function showBarcode(barcode) {
    useScene.setState({ barcode });
}

const Bars = ({ barcode }) => {
    const widths = Array.from(
        barcode.repeat(60).slice(0, 60),
        (character, index) => 1 + ((character.charCodeAt(0) + index) % 4),
    );
    return (
        <path
            d="M95 215H295"
            stroke="#0F1F36"
            strokeWidth={70}
            strokeDasharray={widths.join(" ")}
        />
    );
};

/** Draws a box, and like a real camera reports its barcode in every frame. */
const Preview = ({ isActive, isTorchOn, onRead }) => {
    const barcode = useScene(state => state.barcode);

    useEffect(() => {
        if (isActive && barcode) {
            const timer = setInterval(
                () => onRead([barcode]),
                FRAME_INTERVAL_MS,
            );
            return () => clearInterval(timer);
        }
    }, [barcode, isActive, onRead]);

    return (
        <svg
            aria-hidden
            viewBox="0 0 390 430"
            opacity={isTorchOn ? 1 : 0.8}
            style={SCENE_STYLE}
        >
            <g transform="rotate(-4 195 215)">
                <rect
                    x={20}
                    y={70}
                    width={350}
                    height={290}
                    rx={16}
                    fill="#4A3A28"
                />
                <rect x={20} y={92} width={350} height={34} fill="#64503A" />
                {barcode && (
                    <>
                        <rect
                            x={70}
                            y={150}
                            width={250}
                            height={145}
                            rx={8}
                            fill="#F4F2EE"
                        />
                        <Bars barcode={barcode} />
                        <text
                            x={195}
                            y={275}
                            textAnchor="middle"
                            fontFamily="Poppins-Medium"
                            fontSize={11}
                        >
                            {barcode}
                        </text>
                    </>
                )}
            </g>
        </svg>
    );
};

const getAccess = () =>
    useControls.getState().isCameraDenied ? "denied" : "granted";

export const camera = {
    getAccess,
    requestAccess: async () => getAccess(),
    openSettings: async () => useControls.setState({ isCameraDenied: false }),
    Preview,
};

const SCENE_STYLE = {
    position: "absolute",
    top: "40%",
    width: "100%",
    transform: "translateY(-50%)",
};
