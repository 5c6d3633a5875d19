import { useState } from "react";
import Button from "../../src/Components/Button";
import Sheet from "../../src/Components/sheets/Sheet";

const INPUT_STYLE = {
    padding: 14,
    border: "1px solid #C3CEDD",
    borderRadius: 14,
    font: "16px Poppins-Medium",
};

const DatePicker = ({ mode, title, value, onSelect, onClose }) => {
    const [selectedValue, setSelectedValue] = useState(value);

    const confirmValue = () => {
        onClose();
        onSelect(selectedValue);
    };

    return (
        <Sheet isOpen title={title} onClose={onClose}>
            <input
                type={mode}
                aria-label={`Selected ${mode}`}
                defaultValue={value}
                onChange={event => setSelectedValue(event.target.value)}
                style={INPUT_STYLE}
            />
            <Button
                label="Done"
                isDisabled={!selectedValue}
                onPress={confirmValue}
            />
        </Sheet>
    );
};

export default DatePicker;
