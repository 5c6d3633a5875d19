import { automation, devClient } from "./automation";
import CameraPanel from "./CameraPanel";
import { useControls } from "./controls";
import NotificationPanel from "./NotificationPanel";
import { TEST_LOGINS } from "./testLogins";

const CONTROL_LABELS = {
    isOffline: "Go offline",
    isCameraDenied: "Deny the camera",
    isNotificationDenied: "Deny notifications",
};

const PURCHASE_LABELS = {
    granted: "Grant purchases",
    refused: "Refuse purchases",
    canceled: "Cancel purchases",
};

const Panel = () => {
    const controls = useControls();
    return (
        <>
            <fieldset>
                <legend>Test logins</legend>
                {Object.entries(TEST_LOGINS).map(([role, email]) => (
                    <button
                        key={role}
                        onClick={() => automation.signIn({ email })}
                    >
                        Sign in as {role}
                    </button>
                ))}
            </fieldset>
            <fieldset>
                <legend>Demo mailbox</legend>
                <button
                    onClick={() =>
                        devClient.post(
                            `/mailboxes/${TEST_LOGINS.owner}/next-email`,
                        )
                    }
                >
                    Deliver the next email
                </button>
            </fieldset>
            <fieldset>
                <legend>Phone</legend>
                {Object.entries(CONTROL_LABELS).map(([name, label]) => (
                    <label key={name}>
                        <input
                            type="checkbox"
                            checked={controls[name]}
                            onChange={event =>
                                useControls.setState({
                                    [name]: event.target.checked,
                                })
                            }
                        />{" "}
                        {label}
                    </label>
                ))}
            </fieldset>
            <fieldset>
                <legend>Store</legend>
                {Object.entries(PURCHASE_LABELS).map(([status, label]) => (
                    <label key={status}>
                        <input
                            type="radio"
                            name="purchaseStatus"
                            checked={controls.purchaseStatus === status}
                            onChange={() =>
                                useControls.setState({ purchaseStatus: status })
                            }
                        />{" "}
                        {label}
                    </label>
                ))}
            </fieldset>
            <CameraPanel />
            <NotificationPanel />
        </>
    );
};

export default Panel;
