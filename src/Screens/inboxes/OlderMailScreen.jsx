import Clock from "lucide-react-native/icons/clock";
import { z } from "zod";
import { useApiRequest } from "../../Api/hooks";
import { scanOlderMail } from "../../Api/inboxes";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import ChipRow from "../../Components/ChipRow";
import ChipField from "../../Components/forms/ChipField";
import DateField from "../../Components/forms/DateField";
import FormScreen from "../../Components/forms/FormScreen";
import { useZodForm } from "../../Components/forms/useZodForm";
import ListRow from "../../Components/ListRow";
import EmailAddress from "../../Components/privacy/EmailAddress";
import { showToast } from "../../Components/toasts";
import { useCalendar } from "../../Config/team";
import { useLocalQuery } from "../../Database/hooks";
import { listInboxes } from "../../Database/inboxes";
import { formatDay, formatInstantDay } from "../../Domain/dateLabels";
import { addMonths, getMonth } from "../../Domain/dates";
import { isScannable } from "../../Domain/inboxes";
import ProviderTile from "./ProviderTile";

function listStartOptions(today) {
    const getMonthStart = monthCount =>
        `${addMonths(getMonth(today), -monthCount)}-01`;
    const lastYear = Number(today.slice(0, 4)) - 1;
    return [
        { value: getMonthStart(6), label: "6 months" },
        { value: `${lastYear}-01-01`, label: `All of ${lastYear}` },
        { value: `${lastYear - 1}-01-01`, label: `All of ${lastYear - 1}` },
    ];
}

function createScanSchema(today) {
    return z.object({
        since: z
            .string()
            .refine(day => day < today, "Choose a day in the past."),
        includesAllInboxes: z.boolean(),
    });
}

const OlderMailScreen = ({ route }) => {
    const calendar = useCalendar();
    const inboxesQuery = useLocalQuery(["inboxes"], listInboxes);
    const requestScan = useApiRequest(scanOlderMail);
    const startOptions = listStartOptions(calendar.today);
    const form = useZodForm(createScanSchema(calendar.today), {
        since: startOptions[0].value,
        includesAllInboxes: false,
    });
    const { inboxId } = route.params;
    const inboxes = inboxesQuery.data ?? [];
    const inbox = inboxes.find(({ id }) => id === inboxId);
    const scannableIds = inboxes.filter(isScannable).map(({ id }) => id);

    const startScan = async ({ since, includesAllInboxes }) => {
        await requestScan({
            inboxIds: includesAllInboxes ? scannableIds : [inboxId],
            since,
        });
        showToast(`Scanning mail since ${formatDay(since, calendar)}`);
    };

    return (
        <FormScreen
            title="Scan older mail"
            query={inboxesQuery}
            form={form}
            submitLabel="Start scan"
            needsConnection
            onSubmit={startScan}
        >
            {inbox && (
                <Card>
                    <ListRow
                        leading={<ProviderTile provider={inbox.provider} />}
                        title={<EmailAddress address={inbox.address} />}
                        subtitle={`Scanned back to ${formatInstantDay(inbox.scannedSince, calendar)}`}
                    />
                </Card>
            )}
            <DateField
                name="since"
                label="Start date"
                formatValue={formatDay}
            />
            <ChipRow
                options={startOptions}
                value={form.watch("since")}
                onChange={day =>
                    form.setValue("since", day, { shouldValidate: true })
                }
            />
            {scannableIds.length > 1 && (
                <ChipField
                    name="includesAllInboxes"
                    label="Scan"
                    options={[
                        { value: false, label: "This inbox" },
                        {
                            value: true,
                            label: `All ${scannableIds.length} active inboxes`,
                        },
                    ]}
                />
            )}
            <Banner
                icon={Clock}
                title="For last year’s taxes, or an old preorder"
                message="The scan keeps going when you close the app, and old mail never sends you alerts."
            />
        </FormScreen>
    );
};

export default OlderMailScreen;
