import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Mail from "lucide-react-native/icons/mail";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import ToggleRow from "../../Components/ToggleRow";
import { useRole } from "../../Config/team";
import {
    getAlertPreferences,
    setAlertKindMuted,
    updateAlertPreferences,
} from "../../Database/alerts";
import { useLocalMutation, useLocalQuery } from "../../Database/hooks";
import SettingsRow from "../settings/SettingsRow";
import { ALERT_KINDS } from "./alertKinds";

const AlertSettingsSection = () => {
    const isOwner = useRole() === "owner";
    const { data: preferences } = useLocalQuery(
        ["alertPreferences"],
        getAlertPreferences,
    );
    const { mutate: setKindMuted } = useLocalMutation(setAlertKindMuted);
    const { mutate: updatePreferences } = useLocalMutation(
        updateAlertPreferences,
    );

    if (!preferences) {
        return null;
    }
    return (
        <Section isMinor title="Alert me about">
            <RowGroup>
                {Object.entries(ALERT_KINDS)
                    .filter(([, { isOwnerOnly }]) => isOwner || !isOwnerOnly)
                    .map(([kind, { label, icon, tone }]) => (
                        <ToggleRow
                            key={kind}
                            Row={SettingsRow}
                            icon={icon}
                            tone={tone}
                            title={label}
                            isOn={!preferences.mutedKinds.includes(kind)}
                            onChange={isOn =>
                                setKindMuted({ kind, isMuted: !isOn })
                            }
                        />
                    ))}
                <ToggleRow
                    Row={SettingsRow}
                    icon={AlarmClock}
                    tone="warning"
                    title="Pickup reminders"
                    isOn={preferences.hasPickupReminders}
                    onChange={hasPickupReminders =>
                        updatePreferences({ hasPickupReminders })
                    }
                />
                <ToggleRow
                    Row={SettingsRow}
                    icon={Mail}
                    tone="info"
                    title="Email me a copy"
                    subtitle="The fastest way while the app is closed"
                    isOn={preferences.hasEmailCopy}
                    onChange={hasEmailCopy =>
                        updatePreferences({ hasEmailCopy })
                    }
                />
            </RowGroup>
        </Section>
    );
};

export default AlertSettingsSection;
