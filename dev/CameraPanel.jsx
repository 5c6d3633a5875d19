import { useState } from "react";
import { automation } from "./automation";
import { showBarcode } from "./standIns/camera";

const CameraPanel = () => {
    const [barcode, setBarcode] = useState("");

    const showOpenPackage = async () => {
        const [row] = await automation.executeSql(
            "SELECT trackingNumber FROM packages WHERE phase = 'open' AND trackingNumber != '' ORDER BY random() LIMIT 1",
        );
        showBarcode(row?.trackingNumber ?? "");
    };

    return (
        <fieldset>
            <legend>Camera</legend>
            <button onClick={showOpenPackage}>Hold up a package’s label</button>
            <input
                aria-label="Code to hold up"
                placeholder="Any barcode"
                value={barcode}
                onChange={event => setBarcode(event.target.value)}
            />
            <button onClick={() => showBarcode(barcode)}>
                {barcode ? "Hold up this code" : "Hold up nothing"}
            </button>
        </fieldset>
    );
};

export default CameraPanel;
