import { Page } from '../../../components';

/** A form starts from its record, so it is only made once the record is here. */
export default function WhenLoaded({ title, query, children }) {
  return query.data ? (
    children(query.data)
  ) : (
    <Page title={title} query={query}>
      {children}
    </Page>
  );
}
