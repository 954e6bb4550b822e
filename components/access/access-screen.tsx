import { creditsOf } from '@/domain/api/account';
import type { About, Product } from '@/domain/api/services';
import { useAbout } from '@/hooks/use-about';
import { useLiveDevice } from '@/hooks/use-live';
import { useHasAccess } from '@/hooks/use-now';
import { usePractice, useServices } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { readLocals } from '@/lib/db/locals';
import { mayEdit } from '@/lib/editing';
import { showToast } from '@/lib/feedback';
import { deliverReceipt, keepReceipt, willBeSentAgain } from '@/lib/purchases';
import { useSyncStatus } from '@/lib/sync/background-work';
import { Button } from '../common/button';
import { Card, Column, Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Hint, Text } from '../common/text';

function ProductRow({ product }: { product: Product }) {
  const { t, format } = useWords();
  const { purchase } = useServices();
  const { device, work } = usePractice();
  const offline = useSyncStatus(({ connection }) => connection === 'offline');
  const title = product.months
    ? t('access.months', { count: product.months })
    : t('access.pack', { count: product.credits });

  async function buy() {
    if (!mayEdit({ evenWithoutAccess: true })) return;
    const receipt = await purchase?.(product.id);
    if (!receipt) return showToast({ text: t('access.notBought') });
    await keepReceipt(device, receipt, false);
    await deliverReceipt(device, receipt).then(
      () => showToast({ text: t('access.bought') }),
      (error: unknown) => (willBeSentAgain(error) ? work?.syncNow() : Promise.reject(error)),
    );
  }

  return (
    <Row role="group" aria-label={title}>
      <Column gap="none" fill>
        <Text size="strong">{title}</Text>
        {product.price !== null && <Hint>{format.money(product.price)}</Hint>}
      </Column>
      {purchase && <Button small disabled={offline} label={t('access.buy')} onPress={buy} />}
    </Row>
  );
}

function Catalogue({ about: { products, accessHelp, operator } }: { about: About }) {
  const { t, language } = useWords();
  const { purchase } = useServices();
  const offline = useSyncStatus(({ connection }) => connection === 'offline');
  return (
    <>
      <Card>
        {products.map((product) => (
          <ProductRow key={product.id} product={product} />
        ))}
        <Hint>{t('access.noRenewal')}</Hint>
      </Card>
      {purchase && offline && <Notice icon="cloud-offline-outline" text={t('access.offline')} />}
      {!purchase && (
        <Notice
          title={t('access.how')}
          text={accessHelp[language] ?? t('access.write', { contact: operator.contact })}
        />
      )}
    </>
  );
}

export function AccessScreen() {
  const { t, format } = useWords();
  const { user } = usePractice();
  const hasAccess = useHasAccess();
  const undelivered = useLiveDevice(readLocals<'receipts'>, 'receipts').data?.receipts.some(
    ({ delivered }) => !delivered,
  );
  const date = format.date(user.accessUntil, 'long');

  return (
    <Screen title={t('access.title')} subtitle={user.email}>
      <Card gap="xs">
        <Text size="figure" ink={hasAccess ? 'navy' : 'danger'}>
          {hasAccess ? t('access.until', { date }) : t('access.endedOn', { date })}
        </Text>
        {!hasAccess && <Hint>{t('access.readOnly')}</Hint>}
      </Card>
      <Card gap="xs">
        <Text size="figure" ink="navy">
          {t('access.credits', { credits: creditsOf(user) })}
        </Text>
        <Hint>
          {t('access.monthly', {
            monthly: user.creditsMonthly,
            date: format.date(user.creditsMonthlyResetAt, 'long'),
          })}
        </Hint>
        <Hint>{t('access.purchased', { purchased: user.creditsPurchased })}</Hint>
      </Card>
      {undelivered && <Notice text={t('access.undelivered')} />}
      <Loaded live={useAbout()}>{(about) => <Catalogue about={about} />}</Loaded>
    </Screen>
  );
}
