import { useNavigation } from '@react-navigation/native';
import { Caption, Column, Row, TextButton } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <Column gap="none">
      <Caption align="center">By continuing, you agree to our</Caption>
      <Row gap="sm" justify="center" isWrapping>
        <TextButton
          role="link"
          label="Terms"
          onPress={() => navigation.navigate(RouteName.TERMS)}
        />
        <Caption>and</Caption>
        <TextButton
          role="link"
          label="Privacy policy"
          onPress={() => navigation.navigate(RouteName.PRIVACY_POLICY)}
        />
      </Row>
    </Column>
  );
}
