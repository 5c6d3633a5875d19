import AppText from "../../Components/AppText";
import ListRow from "../../Components/ListRow";
import FreeText from "../../Components/privacy/FreeText";
import StepProgress from "../../Components/StepProgress";
import { useCalendar } from "../../Config/team";
import {
    describeArrival,
    describePackageStatus,
    formatPackageSubtitle,
    getPackageTitle,
} from "../../Domain/packages";
import { openRoute } from "../../Routes/navigation";
import PackageIcon from "./PackageIcon";

const PROGRESS_COLORS = { delivered: "successFill", exception: "dangerFill" };

/** A row of listPackages, which opens its package. `rowProps` override those of its ListRow. */
const PackageRow = ({ parcel, ...rowProps }) => {
    const arrival = describeArrival(parcel, useCalendar());
    const status = describePackageStatus(parcel);
    return (
        <ListRow
            leading={<PackageIcon parcel={parcel} />}
            title={getPackageTitle(parcel)}
            subtitle={<FreeText text={formatPackageSubtitle(parcel)} />}
            trailing={
                <>
                    <AppText variant="label" color={arrival.color}>
                        {arrival.label}
                    </AppText>
                    <StepProgress
                        stepCount={status.stepCount}
                        color={PROGRESS_COLORS[parcel.status]}
                    />
                </>
            }
            accessibilityHint={status.label}
            onPress={() => openRoute("PackageDetail", { packageId: parcel.id })}
            {...rowProps}
        />
    );
};

export default PackageRow;
