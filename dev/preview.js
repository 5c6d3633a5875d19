import "./renderer";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import App from "../src/App";
import { automation } from "./automation";
import Panel from "./Panel";
import { previewServices } from "./services";

const phoneRoot = createRoot(document.getElementById("phone"));
let mountCount = 0;

/** Mounts the screens anew. The session and its database stay open. */
function mountApp() {
    mountCount += 1;
    flushSync(() =>
        phoneRoot.render(<App key={mountCount} services={previewServices} />),
    );
}

window.preview = { ...automation, mountApp };
mountApp();
createRoot(document.getElementById("panel")).render(<Panel />);
