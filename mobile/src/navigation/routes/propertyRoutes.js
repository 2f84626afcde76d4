import { RouteName } from '../../constants/routeNames';
import { Role } from '../../generated/api-enums';
import { PropertiesScreen } from '../../screens/PropertiesScreen';
import { PropertyEditorScreen } from '../../screens/PropertyEditorScreen';
import { PropertyPhotosScreen } from '../../screens/PropertyPhotosScreen';
import { PropertyPrivacyScreen } from '../../screens/PropertyPrivacyScreen';
import { PropertyScreen } from '../../screens/PropertyScreen';
import { PublishPropertyScreen } from '../../screens/PublishPropertyScreen';

export const PROPERTY_ROUTES = [
  {
    name: RouteName.PROPERTIES,
    path: 'properties',
    title: 'Properties',
    component: PropertiesScreen,
    tab: { icon: 'home', roles: [Role.OWNER] },
  },
  {
    name: RouteName.PROPERTY,
    path: 'properties/:propertyId',
    title: 'Property',
    component: PropertyScreen,
  },
  {
    name: RouteName.PROPERTY_EDITOR,
    path: 'property-editor/:propertyId?',
    title: 'Property editor',
    component: PropertyEditorScreen,
  },
  {
    name: RouteName.PROPERTY_PHOTOS,
    path: 'properties/:propertyId/photos',
    title: 'Photos',
    component: PropertyPhotosScreen,
  },
  {
    name: RouteName.PROPERTY_PRIVACY,
    path: 'properties/:propertyId/privacy',
    title: 'Privacy',
    component: PropertyPrivacyScreen,
  },
  {
    name: RouteName.PUBLISH_PROPERTY,
    path: 'properties/:propertyId/publish',
    title: 'Preview',
    component: PublishPropertyScreen,
  },
];
