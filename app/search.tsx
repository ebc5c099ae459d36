import { type ReactElement, useState } from "react";

import { SearchResults } from "@/components/search/search-results";
import { RoundButton } from "@/components/ui/buttons/round-button";
import { SearchField } from "@/components/ui/fields/search-field";
import { ScreenCard } from "@/components/ui/screen-card";
import { goBack } from "@/hooks/navigation";

export { ScreenFailure as ErrorBoundary } from "@/components/root/screen-failure";

export default function SearchScreen(): ReactElement {
  const [text, setText] = useState("");
  return (
    <ScreenCard
      title="Search"
      actions={<RoundButton glyph="close" label="Close" onPress={goBack} />}
    >
      <SearchField
        autoFocus
        label="Search shows"
        text={text}
        onChangeText={setText}
      />
      <SearchResults text={text} />
    </ScreenCard>
  );
}
