import { ListingEditorScreen } from '../../screens/editor/ListingEditorScreen';
import { ListingSubmittedScreen } from '../../screens/editor/ListingSubmittedScreen';

export const EDITOR_ROUTES = {
  ListingEditor: { screen: ListingEditorScreen, linking: 'owner/listings/:listingId?' },
  ListingSubmitted: ListingSubmittedScreen,
};
