import { isViewer } from '@household-budget/entities';
import { useDirectory, usePermissions } from '../shared/store/hooks.js';
import { Interlude } from '../shared/ui/index.js';

function OwnRecordOnly({ type, id, children }) {
  const { mayChange, isPending } = usePermissions(type, id);
  if (id && isPending) return <Interlude />;
  return mayChange ? children : <Interlude icon="👁️" title="Viewers do not change this" />;
}

/** No button leads a viewer to this form, but a link can. They get it only for a record of `type` that is theirs. */
export const closedToViewers = (FormScreen, type) =>
  function ClosedToViewers(props) {
    const form = <FormScreen {...props} />;
    if (!isViewer(useDirectory().me)) return form;
    return (
      <OwnRecordOnly type={type} id={props.route.params?.id}>
        {form}
      </OwnRecordOnly>
    );
  };
