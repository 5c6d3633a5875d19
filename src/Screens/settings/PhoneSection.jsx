import EyeOff from "lucide-react-native/icons/eye-off";
import Moon from "lucide-react-native/icons/moon";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import OptionSheet from "../../Components/sheets/OptionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import ToggleRow from "../../Components/ToggleRow";
import { usePreferencesStore } from "../../stores/preferencesStore";
import SettingsRow from "./SettingsRow";

const APPEARANCES = [
    { value: "system", label: "System", detail: "Match this phone" },
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
];

const PhoneSection = () => {
    const { isMasked, toggleMasking, appearance, setAppearance } =
        usePreferencesStore();
    const appearanceSheet = useSheet();
    return (
        <Section isMinor title="This phone">
            <RowGroup>
                <ToggleRow
                    Row={SettingsRow}
                    icon={EyeOff}
                    title="Privacy eye"
                    subtitle="Hide amounts and addresses"
                    isOn={isMasked}
                    onChange={toggleMasking}
                />
                <SettingsRow
                    icon={Moon}
                    tone="pending"
                    title="Appearance"
                    value={
                        APPEARANCES.find(({ value }) => value === appearance)
                            .label
                    }
                    onPress={appearanceSheet.open}
                />
            </RowGroup>
            <OptionSheet
                {...appearanceSheet.props}
                title="Appearance"
                options={APPEARANCES}
                value={appearance}
                onChange={setAppearance}
            />
        </Section>
    );
};

export default PhoneSection;
