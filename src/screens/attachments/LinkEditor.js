import {useRef} from 'react';
import FormSection from '../../components/common/form_section';
import TextField from '../../components/common/text_field';
import {useTextField} from '../../components/common/use_text_field';
import EditorSheet from '../../components/sheets/editor_sheet';
import {parseLinkTitle} from '../../utils/attachments';
import {getLinkHost, parseLink} from '../../utils/link_validation';
import {useRouteAttachment} from './use_route_attachment';

/** Route parameters: `{pageId}` to add a link, and also `attachmentId` to edit one. */
export default function LinkEditorScreen({route}) {
  const {attachments, attachment: link} = useRouteAttachment(route.params);
  const editorRef = useRef(null);
  const titleInputRef = useRef(null);
  const urlField = useTextField(link?.url ?? '', parseLink);
  const titleField = useTextField(link?.title ?? '', parseLinkTitle);

  function saveLink() {
    const isUrlValid = urlField.validate();
    const isTitleValid = titleField.validate();
    if (!isUrlValid || !isTitleValid) {
      return false;
    }
    const fields = {url: urlField.text, title: titleField.text};
    return link
      ? attachments.updateLink(link.id, fields)
      : attachments.addLink(fields);
  }

  return (
    <EditorSheet
      ref={editorRef}
      title={link ? 'Edit link' : 'Add link'}
      hasChanges={urlField.hasChanged || titleField.hasChanged}
      onSave={saveLink}>
      <FormSection title="Web address">
        <TextField
          {...urlField.props}
          label="Web address"
          placeholder="example.org/page"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!link}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => titleInputRef.current.focus()}
        />
      </FormSection>
      <FormSection title="Title (optional)">
        <TextField
          {...titleField.props}
          ref={titleInputRef}
          label="Title (optional)"
          placeholder={urlField.value ? getLinkHost(urlField.value) : 'Title'}
          returnKeyType="done"
          onSubmitEditing={() => editorRef.current.submit()}
        />
      </FormSection>
    </EditorSheet>
  );
}
