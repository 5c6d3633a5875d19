import "./renderer";
import { createRoot } from "react-dom/client";
import App from "../src/App";
import { automation } from "./automation";
import Panel from "./Panel";
import { previewServices } from "./services";

window.preview = automation;
createRoot(document.getElementById("phone")).render(
    <App services={previewServices} />,
);
createRoot(document.getElementById("panel")).render(<Panel />);
