import { InspectionScreen } from '../../screens/inspections/InspectionScreen';
import { InspectionsScreen } from '../../screens/inspections/InspectionsScreen';

export const INSPECTION_ROUTES = {
  Inspections: { screen: InspectionsScreen, linking: 'inspections' },
  Inspection: { screen: InspectionScreen, linking: 'inspections/:inspectionId' },
};
