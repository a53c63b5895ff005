import Banner from './Banner';

export default function OfflineBanner() {
  return <Banner icon="cloud-offline-outline" text="Offline · showing what is on this phone" />;
}
