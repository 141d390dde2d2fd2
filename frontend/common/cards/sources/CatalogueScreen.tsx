import { SOURCE_TYPES } from "@expense/domain/cards/catalogue";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";

import { SOURCE_ICONS } from "@expense/common/cards/source-icons";
import { Button } from "@expense/common/components/Button";
import { Chips } from "@expense/common/components/Chips";
import { TextField } from "@expense/common/components/fields/TextField";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { useLanguage } from "@expense/common/i18n/language";

import { NewSourceDialog } from "./NewSourceDialog";
import { useSourceStrings } from "./strings";
import { useCatalogue } from "./use-catalogue";

export function CatalogueScreen() {
  const t = useSourceStrings();
  const language = useLanguage();
  const { list, search, type, setType, chosen, choose, chooseOther, provider } = useCatalogue();
  const types = (["all", ...SOURCE_TYPES] as const).map((value) => ({ value, label: t.types[value] }));
  return (
    <Screen title={t.add} scroll={false}>
      <View className="px-4 pb-2">
        <TextField control={search.control} name="typed" label={t.search} inputMode="search" autoCorrect={false} />
      </View>
      <Chips scroll label={t.type} options={types} value={type} onChange={setType} />
      <PagedList
        list={list}
        renderRow={(issuer) => (
          <ListRow icon={SOURCE_ICONS[issuer.type]} title={issuer.name[language]} onPress={() => choose(issuer)}>
            {issuer.byConsent && <Pill tone="primary" label={t.methods.consent} />}
            <Pill label={issuer.byOwnLayout ? t.ownLayout : t.plainFile} />
          </ListRow>
        )}
        empty={{
          icon: SearchX,
          title: t.noMatch,
          message: t.noMatchMessage,
          children: <Button variant="tonal" label={t.addOther} onPress={chooseOther} />,
        }}
      />
      {chosen && <NewSourceDialog issuer={chosen} provider={provider} onClose={() => choose(undefined)} />}
    </Screen>
  );
}
