<a href="{{ url }}"><img src="{{ poster_url }}" alt="Watch the video" width="470" style="display:block;width:100%;max-height:360px;object-fit:cover;margin:0 0 16px;border:0;border-radius:14px"></a>
