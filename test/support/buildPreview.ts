import {previewConfig} from '../../dev/preview/server';

export default async () => {
  const {build} = await import('vite');
  await build(previewConfig('online'));
};
