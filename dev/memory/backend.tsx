import {useEffect} from 'react';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import Page from '../../src/components/Page';
import type {WebViewProps} from '../../src/shared/services/devices';
import {createMemoryApi} from './api';
import {createMemory} from './memory';

/** The in-memory Api, its back office, and a web view that draws its pages, since nothing serves them. */
export const createMemoryBackend = () => {
  const memory = createMemory();

  const WebView = ({url, onLoaded, onMessage}: WebViewProps) => {
    useEffect(onLoaded, [onLoaded]);
    const page = memory.pages.get(url);
    return (
      page && (
        <Page>
          {[page.heading, ...page.lines].map((line, index) => (
            <AppText
              key={line.en}
              kind={index ? 'body' : 'heading'}
              align="center">
              {line[page.language]}
            </AppText>
          ))}
          {page.choices.map(({label, choose}, index) => (
            <Button
              key={label.en}
              kind={index ? 'secondary' : 'primary'}
              label={label[page.language]}
              onPress={() => {
                memory.runDueTasks();
                choose();
                onMessage('finished');
              }}
            />
          ))}
        </Page>
      )
    );
  };

  return {
    api: createMemoryApi(memory),
    callBackOffice: memory.callBackOffice,
    WebView,
  };
};
