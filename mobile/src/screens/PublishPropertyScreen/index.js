import { hasUsableData, QueryContent, Screen, ScrollBody } from '../../components/layout';
import { CardPreview } from '../../components/owner/CardPreview';
import { PrivacySummary } from '../../components/owner/PrivacySummary';
import {
  BriefWarningNotice,
  ReopenWarningNotice,
  UnsentChangesNotice,
} from '../../components/owner/PropertyNotices';
import { Button, Caption, CardListSkeleton, Notice } from '../../components/ui';
import { PROPERTY_ACTION_LABELS } from '../../constants/propertyLabels';
import { RouteName } from '../../constants/routeNames';
import { useCardPreview } from '../../hooks/property/useCardPreview';
import { useProperty } from '../../hooks/property/useProperties';
import { usePublication } from '../../hooks/property/usePropertyActions';
import { useIsOnline } from '../../stores/connectionStore';
import { formatServices } from '../../utils/cohost/formatCohost';
import { canPublish, findPublishAction } from '../../utils/property/publication';

function PublishFooter({ property, isPreviewCurrent }) {
  const isOnline = useIsOnline();
  const publication = usePublication(property.id);
  const isEnabled = isOnline && isPreviewCurrent && canPublish(property);
  return (
    <>
      {!isOnline && <Caption align="center">Publishing needs a connection.</Caption>}
      {isEnabled && <Caption align="center">Approved co-hosts will see this card.</Caption>}
      <Button
        label={PROPERTY_ACTION_LABELS[findPublishAction(property).action]}
        isDisabled={!isEnabled}
        isLoading={publication.isPending}
        onPress={publication.mutate}
      />
    </>
  );
}

export function PublishPropertyScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const propertyQuery = useProperty(propertyId);
  // The server's card lacks the unsent changes, so it would not be the card that gets published.
  const isSynchronized = propertyQuery.data?.outboxItems.length === 0;
  const previewQuery = useCardPreview(propertyId, { isEnabled: isSynchronized });
  const openEditor = () => navigation.navigate(RouteName.PROPERTY_EDITOR, { propertyId });

  function renderPreview(property) {
    const { refusalReason } = findPublishAction(property);
    return (
      <ScrollBody>
        <UnsentChangesNotice
          property={property}
          waitingMessage="You can publish once everything is sent, so co-hosts never see an old version."
        />
        <BriefWarningNotice property={property} />
        <ReopenWarningNotice property={property} />
        {isSynchronized && Boolean(refusalReason) && (
          <Notice
            tone="warning"
            title="Almost ready"
            message={refusalReason}
            action={{ label: 'Finish in the editor', onPress: openEditor }}
          />
        )}
        {isSynchronized && (
          <CardPreview query={previewQuery}>
            {property.servicesNeeded.length > 0 && (
              <Caption>Needs {formatServices(property.servicesNeeded)}</Caption>
            )}
          </CardPreview>
        )}
        <PrivacySummary property={property} />
      </ScrollBody>
    );
  }

  return (
    <Screen
      title="Preview"
      query={propertyQuery}
      footer={
        hasUsableData(propertyQuery) && (
          <PublishFooter
            property={propertyQuery.data}
            isPreviewCurrent={previewQuery.isSuccess && !previewQuery.isFetching}
          />
        )
      }
    >
      <QueryContent query={propertyQuery} skeleton={<CardListSkeleton cardCount={2} />}>
        {renderPreview}
      </QueryContent>
    </Screen>
  );
}
